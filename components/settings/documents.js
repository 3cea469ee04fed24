/** `buildSections(config)` returns [heading, paragraph] pairs. docs/privacy.md gives their basis. */
export const DOCUMENTS = {
  rules: {
    title: 'Community rules',
    icon: 'shield-checkmark-outline',
    buildSections: ({ contactEmail }) => [
      [
        'Have a reason',
        'Somewho is for finding specific people for specific reasons. It isn’t a dating app or a job board.',
      ],
      [
        'Be yourself',
        'Use your own name, photo and experience. Don’t pretend to be another person or organisation.',
      ],
      [
        'Be decent',
        'No harassment, threats, hate, sexual content or anything illegal. If someone doesn’t answer, leave it there.',
      ],
      [
        'No spam',
        'Don’t send adverts or bulk messages, collect people’s profiles, or write yours to trick the search.',
      ],
      [
        'If someone breaks the rules',
        `Report the profile, message or room, and block the person if you like. We suspend accounts that break these rules. To appeal, write to ${contactEmail}.`,
      ],
    ],
  },
  privacy: {
    title: 'Privacy notice',
    icon: 'lock-closed-outline',
    buildSections: ({ aiProviderName, contactEmail }) => [
      [
        'What we store',
        'Your email address, profile, photo, searches, messages, rooms, blocks and reports, and a device token if notifications are on. With Apple or Google sign-in, also the account details they send. It is all stored with Google Firebase.',
      ],
      [
        'Who sees it',
        'While Find me is on, other members can see your name, photo and answers, and the rooms you share with them. They never see your email address or your searches. Messages aren’t end-to-end encrypted: our moderators can read them when they look into a report.',
      ],
      [
        'Our AI provider',
        `Your answers, your longer description and your searches go to ${aiProviderName} for matching. Your display name, email address, photo and messages don’t. The provider doesn’t train on this text, but may keep it for up to 55 days to detect abuse.`,
      ],
      [
        'Other services',
        'An email service delivers your sign-in codes. Apple and Google deliver notifications, which contain no message text and no names. We don’t sell your data, and the app has no adverts or trackers.',
      ],
      [
        'Deleting your account',
        `Deleting in Settings erases your data from Somewho immediately and permanently. Rooms you created keep their name and description, and reports you filed stay without your name or note. You can also ask for deletion, or a copy of your data, at ${contactEmail}.`,
      ],
    ],
  },
};
