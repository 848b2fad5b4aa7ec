export const errors = {
  offline: 'You’re offline. Check your connection and try again.',
  invalidRequest: 'Something here isn’t right. Check it and try again.',
  signedOut: 'You’ve been signed out. Sign in to carry on.',
  forbidden: 'Not allowed',
  forbiddenHint: 'This part of Hereabouts is for editors. Ask the team if you need access.',
  notFound: 'This is no longer listed.',
  notFoundHint: 'Go back to see what else is on.',
  conflict: 'Someone else has just changed this. Reload it and try again.',
  tooLarge: 'That’s too large to send.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  unavailable: 'Hereabouts isn’t available just now. Try again in a moment.',
  unexpected: 'Something went wrong. Please try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Hereabouts hit a problem. Your saved events are safe.',
    restart: 'Start again',
  },
} as const;
