import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui';

export function SignInLinks({ email }: { email: string }): ReactNode {
  const openRoute = (pathname: '/sign-in-code' | '/reset-password' | '/sign-up'): void =>
    router.push({ pathname, params: { email } });
  return (
    <>
      <ActionButton
        label="Email me a code"
        icon="mail"
        variant="secondary"
        onPress={() => openRoute('/sign-in-code')}
      />
      <View style={styles.row}>
        <ActionButton
          label="Forgot password?"
          variant="text"
          isCompact
          onPress={() => openRoute('/reset-password')}
        />
        <ActionButton
          label="Create an account"
          variant="text"
          isCompact
          onPress={() => openRoute('/sign-up')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
