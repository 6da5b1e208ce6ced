import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Opens the Library for a link that matches no route. */
export function NotFoundRedirect(): ReactNode {
  return <Redirect href="/" />;
}
