import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { UserContext } from '../src/context/UserContext';

export default function NotFoundRoute(): ReactNode {
  return <Redirect href={use(UserContext) ? '/' : '/sign-in'} />;
}
