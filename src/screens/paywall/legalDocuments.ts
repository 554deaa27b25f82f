/** Each section is a heading and its text. */
type LegalDocument = { title: string; sections: Record<string, string> };

export const LEGAL_DOCUMENTS: Record<'terms' | 'privacy', LegalDocument> = {
  terms: {
    title: 'Terms of use',
    sections: {
      'Using Unspent':
        'Unspent is licensed to you for personal use, under these terms and the standard licence of the store that you got it from. It helps you keep a record. It gives no financial advice, and its savings figure is an estimate made from what you enter.',
      'Pro subscriptions':
        'Pro is sold monthly or yearly at the price shown before you confirm, and is charged to your App Store or Google Play account. It renews automatically unless you cancel at least 24 hours before the current period ends.',
      'Free trial':
        'If the store offers you a free trial, it becomes a paid subscription when it ends, unless you cancel at least 24 hours before. The store decides who is eligible.',
      'Cancelling and refunds':
        'Cancel at any time in your store settings. Pro stays until the period that you paid for ends. Deleting the app or its data does not cancel a subscription. Refunds are handled by the store.',
      'When Pro ends':
        'Nothing is deleted. You can always export and back up your whole record for free. If you bought the earlier one-time unlock, Pro is yours permanently.',
      'Your record':
        'Your record is only on your phone, so we can’t recover it for you. Please make backups. Unspent is provided as it is, to the extent that the law allows, and nothing here limits your rights as a consumer.',
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      'We collect nothing':
        'Unspent has no account, no server, no bank connection, no analytics, no advertising and no tracking. We never see your answers, amounts or notes.',
      'What stays on your phone':
        'Your days, categories, checklist, waiting list, challenges and settings are stored on this phone and marked to be left out of its cloud backup. On Android, a direct phone-to-phone transfer can carry them over.',
      Purchases:
        'The app goes online only to ask the App Store or Google Play about prices and purchases. The store handles payment under its own privacy policy, and nothing from your record is sent to it.',
      'Reminders and widgets':
        'Reminders are scheduled on the phone itself. Widgets show your run and the day’s answer to anyone who can see your screen, but never amounts or notes.',
      'Files and links':
        'An export or a backup goes only where you send it. These files are not encrypted. A link on your waiting list opens in your browser, and only when you tap it.',
      'Deleting your data':
        'Delete all data, in Settings, removes your record from this phone. So does uninstalling the app. Files that you saved elsewhere are yours to delete.',
    },
  },
};
