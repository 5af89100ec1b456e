import {
  Customer,
  editPerson,
  PriceItem,
  usualCapacity,
} from '@pilotlight/domain';
import { CommonActions } from '@react-navigation/native';
import { useCan, usePerson } from '../../../../services/session';
import { save, useRows, useShop } from '../../../../services/sync';
import {
  Card,
  ListRow,
  notify,
  Section,
  type IconName,
} from '../../../../shared/components';
import { useAppNavigation, useCanOpen } from '../../../../shared/navigation';

interface Step {
  screen: string;
  icon: IconName;
  title: string;
  subtitle: string;
  done: boolean;
}

/** Leads a new shop to its first dispatched job. It goes once there is a job and someone to send. */
export function FirstSteps({
  hasJobs,
  hasTeam,
}: {
  hasJobs: boolean;
  hasTeam: boolean;
}) {
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const isOwner = useCan('manageShop');
  const { id } = usePerson();
  const shop = useShop();
  const hasCustomerList = useRows(rows => rows.all(Customer).length > 1, []);

  const hasPrices = useRows(rows => rows.all(PriceItem).length > 0, []);

  async function takeJobs() {
    await save(
      editPerson.with({
        id,
        capacityAM: usualCapacity,
        capacityPM: usualCapacity,
      }),
    );
    notify(
      `You have a column now, with room for ${usualCapacity} jobs in each window`,
    );
  }

  const step = ({ screen, icon, title, subtitle, done }: Step) =>
    canOpen(screen) && (
      <ListRow
        icon={done ? 'checkmark' : icon}
        tone={done ? 'success' : 'brand'}
        title={title}
        subtitle={done ? 'Done' : subtitle}
        onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
      />
    );

  return (
    <Section
      title={hasJobs ? 'Who takes the jobs?' : `Welcome to ${shop.name}`}
      hint="Everyone who takes jobs gets a morning and an afternoon lane on this board."
    >
      <Card rows>
        {step({
          screen: 'BookJob',
          icon: 'add-circle-outline',
          title: 'Book your first job',
          subtitle: 'The customer and appliance are added as you go.',
          done: hasJobs,
        })}
        {step({
          screen: 'AddPerson',
          icon: 'person-add-outline',
          title: 'Add a technician',
          subtitle: 'They see their own jobs, and none of your finances.',
          done: hasTeam,
        })}
        {!hasTeam &&
          (isOwner ? (
            <ListRow
              icon="construct-outline"
              title="I take jobs myself"
              subtitle="Gives you lanes of your own."
              onPress={takeJobs}
            />
          ) : (
            <ListRow
              icon="people-outline"
              tone="neutral"
              title="Nobody takes jobs yet"
              subtitle="Ask the owner to add a technician."
            />
          ))}
        {step({
          screen: 'ShopSettings',
          icon: 'location-outline',
          title: 'Add your phone and address',
          subtitle: 'Invoices show them, and routes start there.',
          done: !!shop.phone && !!shop.shopAddress,
        })}
        {step({
          screen: 'PriceList',
          icon: 'pricetags-outline',
          title: 'List your prices',
          subtitle:
            'Your service call and usual repairs, one tap from every invoice.',
          done: hasPrices,
        })}
        {step({
          screen: 'Import',
          icon: 'cloud-upload-outline',
          title: 'Bring your customers',
          subtitle: 'From a spreadsheet, or your old software’s export.',
          done: hasCustomerList,
        })}
      </Card>
    </Section>
  );
}
