import { Notice, PillSwitch, type Option } from '../../../shared/components';

export type CardWay = 'processor' | 'terminal';

const ways: Option<CardWay>[] = [
  { value: 'processor', label: 'Charge here' },
  { value: 'terminal', label: 'Own terminal' },
];

interface Props {
  hasProcessor: boolean;
  value: CardWay;
  onChange: (way: CardWay) => void;
}

/** Whether a card is charged in the app, or only recorded. */
export function CardWayChoice({ hasProcessor, value, onChange }: Props) {
  return (
    <>
      {hasProcessor && (
        <PillSwitch
          label="Where the card is charged"
          options={ways}
          value={value}
          onChange={onChange}
        />
      )}
      {(!hasProcessor || value === 'terminal') && (
        <Notice
          icon="card-outline"
          title={hasProcessor ? undefined : 'No card processor is connected'}
          message="Run the card on the shop’s own terminal, then record it here."
        />
      )}
    </>
  );
}
