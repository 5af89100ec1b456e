import { StackActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { EmptyState, Screen } from '../../shared/components';
import { signInRoute } from './reroute';
import { homeRoute } from './tabs';
import { Visitor } from './Visitor';

export function useWayHome() {
  const navigation = useNavigation();
  const home = use(Visitor) ? homeRoute : signInRoute;
  return {
    label: 'Go to the start',
    onPress: () => navigation.dispatch(StackActions.popTo(home)),
  };
}

export function Refused({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title="You don’t have access to this"
        message="Your permissions don’t include this screen. If you need it, ask the shop’s owner."
        action={useWayHome()}
      />
    </Screen>
  );
}

export function NotFound() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        message="The link may be old or mistyped."
        action={useWayHome()}
      />
    </Screen>
  );
}

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="build-outline"
      tone="danger"
      title="Something went wrong"
      message="Everything you saved is safe on this device."
      action={{
        label: 'Try again',
        // A browser may have failed to fetch the screen, which only a reload cures.
        onPress: () =>
          Platform.OS === 'web' ? location.reload() : resetErrorBoundary(),
      }}
    />
  );
}
