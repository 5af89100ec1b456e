import { Notice } from '../../../shared/components';
import { useAppNavigation, useCanOpen } from '../../../shared/navigation';

export function NoPhoneLine() {
  const navigation = useAppNavigation();
  const isOwner = useCanOpen()('AddOns');
  return (
    <Notice
      title="The phone line is off"
      message={`Missed calls and texts need it.${isOwner ? '' : ' An owner can connect it under Add-ons.'}`}
      action={
        isOwner
          ? { label: 'Set up', onPress: () => navigation.navigate('AddOns') }
          : undefined
      }
    />
  );
}
