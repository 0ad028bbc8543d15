export const account = {
  title: 'My account',
  preferencesSection: 'On this device',
  roleHint: 'See what your role allows',
  name: {
    title: 'Change your name',
    label: 'Your name',
    hint: 'Colleagues see it beside what you record.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    otherDevices:
      'Your other devices will be signed out. They keep their unsent work.',
  },
  language: {
    label: 'Language',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
    mailsUnchanged:
      'To get e-mails in this language too, choose it again when you are online.',
  },
  theme: {
    label: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  leave: {
    action: 'Leave company',
    title: 'Leave {{name}}?',
    message:
      'Its data is removed from this device, and what you recorded stays with the company. To come back you need a new invitation.',
    success: 'You have left {{name}}',
  },
  deletion: {
    title: 'Delete my account',
    consequences: 'What happens',
    account: {
      title: 'Your account is erased',
      message:
        'You leave all your companies. If you are a company’s only member, nobody can open it again.',
    },
    records: {
      title: 'Forest records stay',
      message:
        'What you recorded belongs to the company and no longer names you as its author. Signed contracts are unchanged.',
    },
    device: {
      title: 'This device is cleared',
      message: 'Drafts and refused changes are lost.',
    },
    passwordHint: 'Enter it to confirm that this is you.',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'The account {{email}} cannot be restored.',
    confirm: 'Delete for good',
    success: 'Your account has been deleted',
  },
};
