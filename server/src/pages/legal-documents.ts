import escapeHtml from 'escape-html';
import { renderPage } from './render-page';

export interface LegalDocument {
  title: string;
  /** Paragraphs by heading. */
  sections: Record<string, string[]>;
}

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  sections: {
    'What we keep': [
      'Your email address, the name you give, your subscription status and how much AI you have used each month.',
      'Your lists, recipes, chosen stores, past items and the results of cart fills, and your household details: the allergies, diets and dislikes that you enter.',
    ],
    'Who sees it': [
      'Lists, recipes and household details are shared only with your household. Private ones are yours alone. We sell nothing about you and show no advertising.',
      'Your email address goes to our mail provider to deliver sign-in codes. When you subscribe, Apple or Google receives a random account number from us and tells us the state of the subscription. We never see your card.',
    ],
    AI: [
      'Punnet asks before it first uses AI, and you can turn it off in Settings. The AI sees only list or recipe text, never who you are or your household details.',
      'Nothing you keep in Punnet is used for AI training.',
    ],
    'What stays on your phone': [
      'Speech is turned into text on your phone, and photos of recipes are read there. Audio and photos never leave it.',
      "You sign in to a supermarket on the supermarket's own site. Punnet never sees that password.",
    ],
    'How long we keep it': ['Until you delete it or delete your account, which you can do in Settings at any time.'],
  },
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms',
  sections: {
    'Prices are a guide': [
      "Prices and availability can change. The supermarket's checkout is final. Punnet never checks out or takes payment for groceries.",
    ],
    'Always check the pack': [
      "Punnet warns about the allergies, diets and dislikes that it can recognise, but it can't verify what a product contains. Don't rely on it to decide that a food is safe.",
    ],
    Subscription: [
      'Lists, recipes and prices are free. One subscription lets a household of up to 5 people share them.',
      'New subscribers get a 14-day free trial. Apple or Google then bills you monthly or yearly at the price shown, and renews the plan until you cancel it in your store account at least 24 hours before the renewal. Refunds follow the rules of that store.',
      'When a subscription ends, the owner keeps editing and members can still read what was shared.',
    ],
    'Your content': [
      'Your lists and recipes stay yours. You allow us to store them and show them to your household. Add only what you have the right to use.',
    ],
    'Fair use': [
      "Don't disrupt the service or use someone else's account. Filling a cart uses your own supermarket account, under that supermarket's terms.",
      'Nothing here limits your rights under consumer law.',
    ],
  },
};

export const ACCOUNT_DELETION_GUIDE: LegalDocument = {
  title: 'Delete your account',
  sections: {
    'In the app': [
      'Open Settings and tap Delete account. If you own a household with other members, you choose who takes it over.',
    ],
    'What is deleted': [
      'Your email address, name, sign-ins, private lists and recipes, AI usage and subscription record are deleted at once. If nobody else is in your household, all its lists, recipes and household details are deleted too.',
      'Lists, recipes and household details that you shared with other members stay with them.',
    ],
    'Cancel your subscription separately': [
      "Deleting your account doesn't stop store billing. Cancel the subscription in your App Store or Google Play account.",
    ],
  },
};

export function renderLegalDocument({ title, sections }: LegalDocument, contactAddress: string): string {
  const contact = `For questions, a copy of your data, or to have your account deleted without the app, write from your account's address to ${contactAddress}.`;
  const sectionsHtml = Object.entries({ ...sections, Contact: [contact] }).map(
    ([heading, paragraphs]) =>
      `<h2>${escapeHtml(heading)}</h2>${paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`).join('')}`,
  );
  return renderPage(title, sectionsHtml.join('\n'));
}
