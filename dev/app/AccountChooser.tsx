import { createRef, type ReactNode, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OptionSheet } from '../../src/components/ui/OptionSheet';
import { LocaleProvider } from '../../src/contexts/LocaleContext';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import type { IdentityProvider } from '../../src/services/auth/identityProvider';
import { fetchIdentityProof, fetchTestLogins, type TestLogin } from './standInClient';

interface ChooserRequest {
  logins: TestLogin[];
  resolve: (email: string | null) => void;
}

const chooser = createRef<{ open: (request: ChooserRequest) => void }>();

/** Stands in for the academy's sign-in page. The real `signIn` function verifies its token. */
export function createChooserIdentityProvider(standInsUrl: string): IdentityProvider {
  return {
    async requestIdentity() {
      const logins = await fetchTestLogins(standInsUrl);
      const email = await new Promise<string | null>((resolve) =>
        chooser.current?.open({ logins, resolve }),
      );
      return email === null ? null : fetchIdentityProof(standInsUrl, email);
    },
  };
}

export function AccountChooser(): ReactNode {
  const [request, setRequest] = useState<ChooserRequest | null>(null);
  useImperativeHandle(chooser, () => ({ open: setRequest }));
  if (!request) return null;

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <KeyboardProvider>
        <ThemeProvider>
          <LocaleProvider locale="en">
            <OptionSheet
              title="Choose a test login"
              options={request.logins.map(({ email, fullName, role }) => ({
                value: email,
                label: fullName,
                description: `${role} · ${email}`,
              }))}
              selectedValues={[]}
              onSelect={request.resolve}
              onClose={() => {
                request.resolve(null);
                setRequest(null);
              }}
            />
          </LocaleProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
