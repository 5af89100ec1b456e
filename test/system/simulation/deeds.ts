import * as domain from '@pilotlight/domain';
import {
  addDays,
  Appliance,
  Customer,
  Document,
  Job,
  LineItem,
  User,
  type Entity,
  type Intent,
} from '@pilotlight/domain';
import { goodsDeeds } from './goodsDeeds';
import { moneyDeeds } from './moneyDeeds';
import { payDeeds } from './payDeeds';

export interface Mind {
  chance: Chance.Chance;
  today: string;
  me: string;
  id(): string;
  /** A row that this device shows. If it has none, the deed is skipped. */
  any<R extends domain.Row>(entity: Entity<R>, test?: (row: R) => unknown): R;
}

const appointment = ({ chance, today, any }: Mind) => ({
  techId: chance.bool({ likelihood: 85 })
    ? any(User, user => user.role === 'tech').id
    : null,
  date: addDays(today, chance.integer({ min: -2, max: 2 })),
  window: chance.pickone(['AM', 'PM'] as const),
});

const line = ({ chance, id }: Mind, documentId: string) =>
  domain.addLine.with({
    id: id(),
    documentId,
    category: chance.pickone([...domain.lineCategories]),
    unitCents: chance.integer({ min: 100, max: 20_000 }),
  });

const payment = (
  { chance, id }: Mind,
  documentId: string,
  amountCents: number,
) =>
  domain.recordPayment.with({
    id: id(),
    documentId,
    method: chance.pickone(['cash', 'check'] as const),
    amountCents,
  });

const callers = ['+16145550177', '+16145550188', '+16145550199'];

/** What people do, each with how often. Anyone tries anything: the rules sort out who may. */
export const deeds: [weight: number, (mind: Mind) => Intent | Intent[]][] = [
  [
    3,
    mind => {
      const [customerId, addressId, applianceId] = [
        mind.id(),
        mind.id(),
        mind.id(),
      ];
      return [
        domain.addCustomer.with({ id: customerId, name: mind.chance.name() }),
        domain.addAddress.with({
          id: addressId,
          customerId,
          line: mind.chance.address(),
        }),
        domain.addAppliance.with({
          id: applianceId,
          customerId,
          addressId,
          type: 'Dryer',
        }),
        domain.bookJob.with({
          id: mind.id(),
          customerId,
          addressId,
          applianceId,
          ...appointment(mind),
        }),
      ];
    },
  ],
  [
    4,
    mind => {
      const { id: applianceId, customerId, addressId } = mind.any(Appliance);
      const billToId = mind.chance.bool({ likelihood: 20 })
        ? mind.any(Customer).id
        : null;
      return domain.bookJob.with({
        id: mind.id(),
        customerId,
        addressId,
        applianceId,
        billToId,
        ...appointment(mind),
      });
    },
  ],
  [
    8,
    mind => domain.editJob.with({ id: mind.any(Job).id, ...appointment(mind) }),
  ],
  [
    2,
    ({ any, chance }) =>
      domain.editJob.with({
        id: any(Job).id,
        helperIds: chance.bool() ? [any(User).id] : [],
      }),
  ],
  [
    5,
    ({ any, chance }) =>
      domain.editJob.with({
        id: any(Job).id,
        status: chance.pickone([
          'InProgress',
          'NeedsParts',
          'Completed',
          'Canceled',
        ] as const),
      }),
  ],
  [
    2,
    ({ any, id }) => {
      const { id: jobId, customerId, addressId } = any(Job);
      const applianceId = id();
      return [
        domain.addAppliance.with({
          id: applianceId,
          customerId,
          addressId,
          type: 'Oven',
        }),
        domain.editJob.with({ id: jobId, applianceId }),
      ];
    },
  ],
  [
    2,
    ({ any }) => {
      const job = any(Job);
      return domain.editJob.with({
        id: job.id,
        applianceId: any(
          Appliance,
          ({ customerId }) => customerId === job.customerId,
        ).id,
      });
    },
  ],
  [
    3,
    ({ any, id, chance }) =>
      domain.addJobNote.with({
        id: id(),
        jobId: any(Job).id,
        text: chance.sentence(),
      }),
  ],
  [
    1,
    ({ any, id }) =>
      domain.reportNobodyHome.with({ id: id(), jobId: any(Job).id }),
  ],
  [2, ({ any, id }) => domain.addPhoto.with({ id: id(), jobId: any(Job).id })],
  [1, ({ any }) => domain.deletePhoto.with({ id: any(domain.Photo).id })],
  [
    1,
    ({ any, chance }) =>
      domain.editAppliance.with({
        id: any(Appliance).id,
        serial: chance.word(),
      }),
  ],
  [
    1,
    ({ any, chance }) =>
      domain.editCustomer.with({ id: any(Customer).id, name: chance.name() }),
  ],
  [
    2,
    ({ any, id, today, chance }) =>
      domain.addDayOff.with({
        id: id(),
        userId: any(User).id,
        date: today,
        window: chance.pickone(['AM', 'PM', null] as const),
      }),
  ],
  [
    1,
    ({ any, chance }) =>
      domain.editPerson.with({ id: any(User).id, capacityAM: chance.d6() }),
  ],
  [
    1,
    ({ any, chance }) =>
      domain.editWage.with({
        id: any(domain.Wage).id,
        hourlyRateCents: 100 * chance.d100(),
      }),
  ],
  [1, ({ any }) => domain.removeDayOff.with({ id: any(domain.DayOff).id })],
  [1, ({ any }) => domain.deleteCustomer.with({ id: any(Customer).id })],
  [
    1,
    ({ any, id, chance }) =>
      domain.settleDuplicate.with({
        id: id(),
        duplicateId: any(Customer).id,
        existingId: any(Customer).id,
        same: chance.bool({ likelihood: 80 }),
      }),
  ],
  [
    1,
    ({ any, chance }) =>
      domain.editTaxRate.with({
        id: any(domain.TaxRate).id,
        ratePct: chance.pickone([0, 7.25, 9]),
      }),
  ],
  [
    5,
    mind => {
      const id = mind.id();
      const kind = mind.chance.weighted(
        ['invoice', 'estimate'] as const,
        [3, 1],
      );
      const paidAtOnce =
        kind === 'invoice' && mind.chance.bool()
          ? [payment(mind, id, 100)]
          : [];
      return [
        domain.startDocument.with({ id, kind, jobId: mind.any(Job).id }),
        line(mind, id),
        ...paidAtOnce,
      ];
    },
  ],
  ...moneyDeeds,
  ...goodsDeeds,
  ...payDeeds,
  [2, mind => line(mind, mind.any(Document).id)],
  [1, ({ any }) => domain.deleteLine.with({ id: any(LineItem).id })],
  [
    2,
    ({ any }) =>
      domain.editDocument.with({
        id: any(Document, ({ kind }) => kind === 'estimate').id,
        status: 'Accepted',
      }),
  ],
  [
    1,
    ({ any }) =>
      domain.editDocument.with({
        id: any(Document).id,
        status: 'Void',
        voidReason: 'Entered twice',
      }),
  ],
  [
    8,
    mind => {
      const { id, balanceCents } = mind.any(
        Document,
        ({ kind }) => kind === 'invoice',
      );
      return payment(
        mind,
        id,
        Math.max(
          1,
          mind.chance.bool() ? balanceCents : Math.floor(balanceCents / 3),
        ),
      );
    },
  ],
  [
    2,
    ({ id, chance }) =>
      domain.addLead.with({
        id: id(),
        fromPhone: chance.pickone(callers),
        address: chance.address(),
      }),
  ],
  [
    3,
    ({ any, chance }) =>
      domain.editLead.with({
        id: any(domain.Lead).id,
        status: chance.pickone(['Converted', 'Dismissed', 'Open'] as const),
      }),
  ],
  [
    1,
    ({ id, chance }) =>
      domain.optOutNumber.with({
        id: id(),
        phone: chance.pickone(callers),
        optedOut: true,
      }),
  ],
  [
    1,
    ({ any }) =>
      domain.editConversation.with({
        id: any(domain.Conversation).id,
        optedOut: false,
      }),
  ],
];
