import { useState, type ReactNode } from 'react';

import { useBackButton } from '@/lib/useBackButton';

import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactNode {
  const [address, setAddress] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useBackButton(isCodeSent, () => setIsCodeSent(false));

  if (isCodeSent) return <CodeStep address={address} onBack={() => setIsCodeSent(false)} />;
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
