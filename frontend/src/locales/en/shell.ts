export const shell = {
  openMap: 'Go to the map',
  review: 'Review',
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this device. Please try again.',
  },
  notFound: {
    title: 'This page does not exist',
    message: 'The link may be incomplete or out of date.',
  },
  workspace: {
    loading: 'Loading your company…',
    showUnsentWork: 'Show unsent changes',
    signOut: 'Sign out',
    offline: {
      title: 'Needs a connection',
      message:
        'Your company is not on this device yet. It loads as soon as you are online, and then works without a signal.',
    },
    error: {
      title: 'Your company could not be loaded',
      message: 'The server has a problem. Try again in a few minutes.',
    },
    storageFull: {
      title: 'Your company could not be stored',
      message: 'Free some space on this device, and try again.',
    },
    noCompany: {
      title: 'You are not a member of a company',
      message: 'Ask an administrator of your company to invite you.',
    },
  },
};
