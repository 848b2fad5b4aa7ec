export const news = {
  title: 'News',
  continue: 'Continue to map',
  emptyTitle: 'No news just now',
  emptyMessage: 'When there’s something to tell you, it appears here as the app opens.',
} as const;
