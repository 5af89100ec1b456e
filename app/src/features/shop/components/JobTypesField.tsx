import { limits, type shopSettingsInput } from '@pilotlight/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useShop } from '../../../services/sync';
import {
  Button,
  IconButton,
  Labelled,
  Row,
  Stack,
  Text,
  TextInput,
  type FormOf,
} from '../../../shared/components';

/** A saved type can be removed but not reworded, since jobs and commission rules know it by its name. */
export function JobTypesField({
  form,
}: {
  form: FormOf<typeof shopSettingsInput>;
}) {
  const saved = useShop().jobTypes;
  const { field, fieldState } = useController({
    control: form.control,
    name: 'jobTypes',
  });
  const types = field.value;
  const [firstAdded, setFirstAdded] = useState(Infinity);

  function add() {
    setFirstAdded(Math.min(firstAdded, types.length));
    field.onChange([...types, '']);
  }

  function remove(index: number) {
    if (index < firstAdded) setFirstAdded(firstAdded - 1);
    field.onChange(types.filter((_, at) => at !== index));
  }

  return (
    <Labelled
      label="Job types"
      hint="New jobs start as the first one. Past jobs keep a type that you remove."
      error={fieldState.error?.message}
    >
      <Stack gap="xs">
        {types.map((type, index) => (
          <Row key={index}>
            <Stack grow>
              {index < firstAdded && saved.includes(type) ? (
                <Text>{type}</Text>
              ) : (
                <TextInput
                  hideLabel
                  autoFocus={!type}
                  label={`Job type ${index + 1}`}
                  maxLength={limits.nameLength}
                  value={type}
                  onChange={text =>
                    field.onChange(
                      types.map((old, at) => (at === index ? text : old)),
                    )
                  }
                />
              )}
            </Stack>
            <IconButton
              icon="close"
              tone="neutral"
              label={`Remove ${type || 'this job type'}`}
              onPress={() => remove(index)}
            />
          </Row>
        ))}
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Add a job type"
          onPress={add}
        />
      </Stack>
    </Labelled>
  );
}
