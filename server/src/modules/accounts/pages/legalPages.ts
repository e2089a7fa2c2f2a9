import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import escapeHtml from 'escape-html';
import type { Config } from '../../../infrastructure/config';
import { renderPage } from './layout';

type Operator = Pick<Config, 'operatorName' | 'operatorEmail'>;

function renderOperator({ operatorName, operatorEmail }: Operator): string {
  const email = escapeHtml(operatorEmail);
  return /* html */ `<p>Rackmates is run by <strong>${escapeHtml(operatorName)}</strong> (“we”). You can reach us at <a href="mailto:${email}">${email}</a>.</p>`;
}

export function renderContactPage(operator: Operator): string {
  return renderPage(
    'Contact us',
    /* html */ `${renderOperator(operator)}
<h2>About your account</h2>
<p>Write from the address that you sign in with. We never ask for your password or a sign-in code.</p>
<h2>About someone's behaviour</h2>
<p>Choose Report on the message, card or profile in the app, which sends us a copy of its text. You can block the person straight away.</p>`,
  );
}

export function renderTermsPage(operator: Operator): string {
  return renderPage(
    'Terms',
    /* html */ `${renderOperator(operator)}
<p>By creating an account you agree to these terms and to the <a href="${PAGE_PATHS.privacy}">privacy policy</a>. Rackmates is free.</p>
<h2>Your account</h2>
<p>You must be at least 16 and use an e-mail address of your own. Keep your password and sign-in codes to yourself.</p>
<h2>Your content</h2>
<p>Your workouts, photos and messages stay yours. You allow us to store them and to show them to the people you share them with, and nothing else. Post only what you have the right to post, and ask before you photograph others.</p>
<h2>What is not allowed</h2>
<p>We do not tolerate objectionable content or abusive users. Do not post or send:</p>
<ul>
<li>harassment, threats or hate speech;</li>
<li>sexual content, or anything that exploits or endangers a child;</li>
<li>content that promotes violence, self-harm or eating disorders;</li>
<li>spam, scams, impersonation or anything illegal.</li>
</ul>
<p>Display names, crew names, captions and messages that contain a slur are refused automatically.</p>
<p>Do not disrupt the service or try to reach data that is not yours.</p>
<h2>Reports and suspension</h2>
<p>You can block anyone and report any message, card or person in the app. We review and act on every report within 24 hours, and may remove content or suspend an account that breaks these terms. To dispute a decision, write to us. A crew's owner can also delete its messages and remove its members.</p>
<h2>Train safely</h2>
<p>Rackmates is a log, not medical or coaching advice. Ranks and one-rep maxes are estimates. You decide what is safe for you to lift.</p>
<h2>The service</h2>
<p>We provide Rackmates as it is and cannot promise that it will always be available. As far as the law allows, we are not liable for losses from using it. Your statutory rights are not affected. We will tell you before a significant change to these terms takes effect.</p>
<h2>Leaving</h2>
<p>You can export your data in Settings, and delete your account at any time, in Settings or <a href="${PAGE_PATHS.deleteAccount}">on this site</a>.</p>`,
  );
}

export function renderPrivacyPage(operator: Operator): string {
  return renderPage(
    'Privacy policy',
    /* html */ `${renderOperator(operator)}
<p><strong>We collect no tracking or analytics data, show no ads and sell nothing about you.</strong></p>
<h2>What we store</h2>
<p>We store what you enter, to provide the service, for as long as you have an account:</p>
<ul>
<li><strong>Account:</strong> e-mail address, display name, time zone, settings, blocked people, when you signed up and signed in, and your bodyweight if you give it. For each signed-in device we keep its model, system version and last use; it is signed out after 180 days without use. Passwords, sign-in codes and session tokens are stored only as hashes.</li>
<li><strong>Training:</strong> splits, exercises, the equipment of your gyms, workouts with their time zone and notes, and the records and ranks that follow from them. Of a history file that you import we keep the workouts and the file's name.</li>
<li><strong>Body:</strong> the weigh-ins, body measurements, progress photos and goals that you add. No other user sees them.</li>
<li><strong>Crews:</strong> current and past memberships, messages with their photos, how far you have read, reactions, profile and crew pictures, cards with their selfies and story images, challenges and drops. Location and other metadata are removed from photos.</li>
<li><strong>Safety:</strong> reports, with a copy of the reported text, which are also e-mailed to us. A report that you made, with what you wrote in it, stays after you delete your account but is no longer linked to you. To limit abuse we count some requests under a hash of the IP address and of the e-mail address or account, and delete those counts within two hours. Our logs hold no addresses and no message text. They hold the random id of a deleted account, so that we can delete it again if we restore a backup.</li>
</ul>
<h2>Who sees it</h2>
<p>Your crew-mates see your display name, picture, cosmetics, messages, cards, records, ranks, strength trends, number of workouts, weekly and challenge progress, and your workout while it is live. Records, ranks and trends include imported workouts, and the time at which a week or challenge ends can show your time zone. They see a split that you share, without your weights, and with its exercise notes only if you choose so; a copy that they take stays theirs. They never see your e-mail address, other notes or bodyweight, though your ranks are relative to your bodyweight. New members of a crew can read its earlier messages. When you leave a crew, your posts stay in its chat under your display name.</p>
<p>Messages are not end-to-end encrypted; we read those that are reported. The companies that host our servers and deliver our e-mail process data only on our behalf.</p>
<h2>On your phone</h2>
<p>The app keeps your workouts and recent messages, so that it works offline. Signing out removes them, along with exports and cached photos. It keeps changes that have not synced yet, your drafts and this phone's settings.</p>
<p>The camera and photo library are used only when you add a picture or a selfie, or scan a plan. If you turn on health sync, finished workouts are written to Apple Health or Health Connect; nothing is read from there or sent to us. A paired watch receives your current set and rest timer directly from the phone.</p>
<h2>Scanning a plan</h2>
<p>A photo of a plan is read on your phone: by Apple’s Vision on iPhone, and by Google ML Kit on Android. The photo and its recognised text are not sent to Apple, to Google or to us. The component of ML Kit that sends usage metrics is removed.</p>
<h2>Your rights</h2>
<p>In Settings you can correct your profile, export all of your data and delete your account. You can also <a href="${PAGE_PATHS.deleteAccount}">delete it on this site</a>. Deletion erases your account, workouts, cards, photos and messages at once; your posts in crew chats remain as empty placeholders from “Deleted user”, and past weeks and challenges keep their results without your name. Phones that are signed in erase their copy when they next connect. Copies in backups, in the queue that relays recent messages between our servers and in reports already e-mailed to us remain until those are cleared.</p>
<p>For any other request, write to us. You can also complain to your data protection authority.</p>`,
  );
}
