export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: { label: 'Automatic', description: 'Follows your phone' },
    light: { label: 'Light', description: 'Always light' },
    dark: { label: 'Dark', description: 'Always dark' },
  },
  account: 'Account',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutExplanation:
    'Unfinished drafts on this phone are erased and notifications stop. Everything else stays in your account.',
};
