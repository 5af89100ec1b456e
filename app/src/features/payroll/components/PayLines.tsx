import {
  formatMoney,
  lacksRate,
  mayChangeWageOf,
  Wage,
  type Payroll,
} from '@pilotlight/domain';
import { useState } from 'react';
import { usePerson } from '../../../services/session';
import { useRow } from '../../../services/sync';
import {
  Avatar,
  Badge,
  Card,
  ListRow,
  Row,
  Text,
} from '../../../shared/components';
import { PaySheet } from '../../people';
import { lineInWords } from '../words';
import { PayLineSheet } from './PayLineSheet';

interface Props {
  payroll: Payroll;
}

export function PayLines({ payroll: { lines, status } }: Props) {
  const person = usePerson();
  const [openId, setOpenId] = useState<string>();
  const [isChangingPay, setChangingPay] = useState(false);
  const open = lines.find(line => line.userId === openId);
  const wage = useRow(Wage, openId);
  const mayChangePay =
    status === 'Draft' && !!openId && mayChangeWageOf(person, openId);

  return (
    <>
      <Card rows>
        {lines.map(line => {
          const isCorrected = line.earnings.some(earning => earning.late);
          return (
            <ListRow
              key={line.userId}
              leading={<Avatar name={line.name} />}
              title={line.name}
              value={formatMoney(line.grossCents)}
              onPress={() => setOpenId(line.userId)}
            >
              <Text variant="caption" tone="muted">
                {lineInWords(line)}
              </Text>
              {(isCorrected || lacksRate(line)) && (
                <Row wrap gap="xs">
                  {lacksRate(line) && (
                    <Badge tone="warning" label="No pay set" />
                  )}
                  {isCorrected && (
                    <Badge tone="info" label="Has late changes" />
                  )}
                </Row>
              )}
            </ListRow>
          );
        })}
      </Card>
      {open && !isChangingPay && (
        <PayLineSheet
          line={open}
          onChangePay={mayChangePay ? () => setChangingPay(true) : undefined}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {open && wage && isChangingPay && (
        <PaySheet
          name={open.name}
          wage={wage}
          onClose={() => setChangingPay(false)}
        />
      )}
    </>
  );
}
