import { useState, type ReactNode } from 'react';

import { useBackButton } from '@/lib/useBackButton';

import { AddressStep } from './AddressStep';
import { CodeEntry } from './CodeEntry';
import { useSignIn } from './queries';

export function SignInScreen(): ReactNode {
  const [address, setAddress] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const signIn = useSignIn();
  useBackButton(isCodeSent, () => setIsCodeSent(false));

  if (isCodeSent) {
    return (
      <CodeEntry
        address={address}
        caption="Sign in or sign up"
        submitLabel="Sign in"
        verification={signIn}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <AddressStep
      initialAddress={address}
      onCodeSent={(newAddress) => {
        setAddress(newAddress);
        setIsCodeSent(true);
      }}
    />
  );
}
