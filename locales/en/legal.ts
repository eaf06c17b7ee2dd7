export const legal = {
  disclaimer:
    'A study aid, not affiliated with EPA. Only an exam with an EPA-approved organization certifies you.',
  shortDisclaimer:
    'Not affiliated with EPA. Only an exam with an EPA-approved organization certifies you.',
  openEpa: "Open EPA's Section 608 site",
  sources: {
    title: 'Official sources',
    sections: [
      {
        heading: 'The law',
        text: 'Questions and lessons are written from Section 608 of the Clean Air Act, the AIM Act, 40 CFR Parts 82 and 84, and the DOT and OSHA rules on cylinders and safety. Where this app and the official text differ, the official text is right.',
      },
      {
        heading: 'Guidance and trade practice',
        text: "Some exam topics are not in the law. Those questions cite the nearest heading of EPA's published test topics, say when an answer is trade practice or an industry standard, and show the nearest rule as related.",
      },
      {
        heading: 'How the content was checked',
        text: 'The content was written with AI models. Each question then passed two separate model reviews: one solved it without seeing the answer, and one checked it against its source.',
      },
      {
        heading: 'Not the real exam',
        text: "These are our own questions, not EPA's. The app is not approved by EPA and cannot guarantee a pass.",
      },
    ],
  },
  terms: {
    title: 'Terms of Use',
    sections: [
      {
        heading: 'A study aid',
        text: "Subcool 608 is for your own exam study. It does not certify you, guarantee a pass or give legal advice. On the job, follow the current rules and the manufacturer's instructions.",
      },
      {
        heading: 'Monthly',
        text: "Monthly unlocks everything for one month at the price shown before you buy. It renews automatically until you cancel in your store's subscription settings. Deleting the app does not cancel it. When it ends, your progress stays.",
      },
      {
        heading: 'Lifetime',
        text: 'Lifetime is one payment and never expires. You can restore it on any device that uses the same store account.',
      },
      {
        heading: 'Payments and refunds',
        text: 'The App Store or Google Play handles payments and refunds, and its terms also apply.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'We collect nothing',
        text: 'The app has no account, ads or analytics, and sends us nothing. Your progress and settings are stored on your device.',
      },
      {
        heading: 'Backups',
        text: "Your phone's own backup may include the app's data, so that a new phone keeps your progress. A backup file that you export goes only where you send it.",
      },
      {
        heading: 'Purchases and links',
        text: 'The app asks your store for prices and for what you own. It never sees your payment details. Links to official sources open in your browser.',
      },
      {
        heading: 'Deleting your data',
        text: 'Reset progress in Settings deletes everything but the record of your purchase. Deleting the app removes that too.',
      },
    ],
  },
};
