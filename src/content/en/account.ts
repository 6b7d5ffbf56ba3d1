export const account = {
  title: 'Account',
  name: {
    title: 'Change name',
    label: 'Your name',
    hint: 'Your household and emergency contacts see it.',
    done: 'Name changed',
  },
  password: { title: 'Change password', current: 'Current password' },
  signOut: {
    action: 'Sign out',
    detail: 'Alarms stop reaching this phone',
    online: {
      title: 'Sign out?',
      message: 'Alarms won’t reach this phone until you sign in again.',
      confirm: 'Sign out of this phone',
    },
    offline: {
      title: 'Connect to sign out',
      message:
        'Larum has to know you’ve signed out. Otherwise it would keep sending alarms to this phone, and might count you as home and not alert your contacts.',
      confirm: 'Try to sign out',
    },
  },
  delete: {
    title: 'Delete account',
    detail: 'Erase your data for good',
    headline: 'This can’t be undone',
    message: 'Here is what goes, right away and for good.',
    profile: 'Your account',
    profileDetail: 'Your name, e-mail, password and preferences are erased.',
    owner:
      'Deleted for everyone, with its devices, history, reports, clips and contacts. Its alarms will still sound, but will alert nobody’s phone.',
    member: 'You leave this home and stop getting its alarms. It stays for the others.',
    subscription: {
      title: 'Cancel Larum Plus first',
      message: 'Deleting your account doesn’t stop the payments. Cancel them in your app store.',
    },
    password: 'Your password',
    action: 'Delete my account',
    done: 'Your account was deleted',
  },
} as const;
