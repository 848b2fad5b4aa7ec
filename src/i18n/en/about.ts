export const about = {
  tagline: 'What’s on in London',
  version: 'Version {{version}}',
  newsHint: 'The latest from Hereabouts',
  smallPrint: 'Small print',
  privacy: {
    title: 'What we store about you',
    hint: 'Very little, and you can delete it',
    topics: {
      member: 'Your account',
      location: 'Your location',
      feedback: 'Your messages',
      limits: 'Sign-in limits',
      crashes: 'Crash reports',
      deletion: 'Deleting it all',
    },
    member:
      'If you sign in, we store your email address, display name, reminder settings, saved events and active sign-ins. A request for a sign-in code is kept for about a day.',
    location:
      'The point you search around is sent to our server to find what’s near it and to work out a walk. We don’t keep it there. Recent searches stay on your phone. The map comes from Google, which sees the area you look at.',
    feedback:
      'Messages you send us are kept so that we can act on them, along with your reply address.',
    limits:
      'To stop abuse, we count sign-in attempts and messages for a short time against a scrambled form of your internet address.',
    crashes:
      'If the app crashes, a technical report goes to Sentry, without your email address or location.',
    deletion:
      'Deleting your account from Profile removes your details and saved events. Your messages stay, no longer linked to you.',
  },
  credits: {
    title: 'Data credits',
    hint: 'Ordnance Survey, Royal Mail and ONS',
    os: 'Contains OS data © Crown copyright and database right 2025.',
    royalMail: 'Contains Royal Mail data © Royal Mail copyright and database right 2025.',
    ons: 'Source: Office for National Statistics licensed under the Open Government Licence v3.0.',
    fonts: 'Set in Fraunces and Inter, under the SIL Open Font License.',
  },
  feedback: {
    title: 'Send us a message',
    intro: 'Got an idea, or a venue we’ve missed?',
    type: 'What’s it about?',
    types: { improvement: 'Improvement', missing_venue: 'Missing venue' },
    venueName: 'Venue name',
    message: 'Message',
    replyEmail: 'Your email',
    replyEmailHint: 'Only if you’d like a reply.',
    memberReply: 'Any reply will go to {{email}}.',
    send: 'Send',
    sent: 'Thank you. Your message has been sent.',
    offline: 'You’re offline. You can send your message once you’re connected again.',
  },
} as const;
