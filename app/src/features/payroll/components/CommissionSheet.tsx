import {
  commissionForm,
  deleteCommissionRule,
  editCommissionRule,
  setCommissionRule,
  type CommissionRule,
} from '@pilotlight/domain';
import { newId, save } from '../../../services/sync';
import {
  Button,
  FormSheet,
  notify,
  NumberField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

export interface JobTypeRate {
  jobType: string;
  rule?: CommissionRule;
}

export function CommissionSheet({
  jobType,
  rule,
  onClose,
}: JobTypeRate & { onClose: () => void }) {
  const form = useDraftForm({
    schema: commissionForm,
    defaultValues: rule ?? { recallPct: 0, helperSharePct: 0 },
  });
  const { control } = form;

  const submit = form.submit(async values => {
    await (rule
      ? saveChanges(editCommissionRule, rule, values)
      : save(setCommissionRule.with({ id: newId(), jobType, ...values })));
    onClose();
  });

  async function remove(removed: CommissionRule) {
    await save(deleteCommissionRule.with({ id: removed.id }));
    onClose();
    notify(`${jobType} earns no commission now`, {
      label: 'Undo',
      onPress: () => save(setCommissionRule.with({ ...removed, id: newId() })),
    });
  }

  return (
    <FormSheet
      title={`Commission for ${jobType}`}
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      beside={
        rule && (
          <Button
            variant="quietDanger"
            label="Remove"
            onPress={() => remove(rule)}
          />
        )
      }
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="pct"
        kind="decimal"
        label="Percent of paid labor"
        hint="After discounts and before tax."
      />
      <NumberField
        control={control}
        name="recallPct"
        kind="decimal"
        label="Percent on a recall"
        hint="Used instead for a callback on the shop’s own work."
      />
      <NumberField
        control={control}
        name="helperSharePct"
        kind="decimal"
        label="Helpers’ share, in percent"
        hint="It comes out of the lead’s commission. Several helpers split it."
      />
    </FormSheet>
  );
}
