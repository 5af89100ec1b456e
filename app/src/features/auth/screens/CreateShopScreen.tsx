import {
  Button,
  Columns,
  Screen,
  Stack,
  Steps,
  SubmitButton,
  useIsWide,
} from '../../../shared/components';
import {
  OwnerFields,
  ShopFields,
  TermsFields,
} from '../components/SetUpFields';
import { useShopSetUp } from '../hooks/useShopSetUp';

const title = 'Create your shop';
const steps = ['You', 'Shop', 'Tax and hours'];

export default function CreateShopScreen() {
  const { form, step, setStep, next, create } = useShopSetUp();
  const wide = useIsWide();

  const owner = <OwnerFields control={form.control} />;
  const shop = <ShopFields control={form.control} />;
  const terms = <TermsFields control={form.control} />;
  const createButton = (
    <SubmitButton form={form} label="Create shop" onPress={create} />
  );

  if (wide) {
    return (
      <Screen title={title} footer={createButton}>
        <Columns gap="xl">
          <Stack gap="lg">
            {owner}
            {shop}
          </Stack>
          {terms}
        </Columns>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      onBack={step > 0 ? () => setStep(step - 1) : undefined}
      pinned={<Steps steps={steps} current={step} onSelect={setStep} />}
      footer={
        step < steps.length - 1 ? (
          <Button label="Continue" onPress={next} />
        ) : (
          createButton
        )
      }
    >
      {[owner, shop, terms][step]}
    </Screen>
  );
}
