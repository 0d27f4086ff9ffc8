import type { Article } from './article';

export const ACCOUNT_MANUAL: Article[] = [
  {
    slug: 'my-account',
    title: 'Your account',
    summary: 'Your details and devices, joining and leaving',
    passages: [
      {
        title: 'Details and devices',
        paragraphs: [
          'Open “My account” under More to change your name, email or password. A new address takes over once you have entered the code that is sent to it.',
          '“Signed-in devices” lists where you are signed in. End the session of one that you have lost. A device whose session has ended keeps its unsent work, and sends it when you sign in there again.',
        ],
      },
      {
        title: 'Joining and leaving',
        paragraphs: [
          'An account belongs to one workspace at a time. An invitation shows in My account, or on the setup screen, where you choose “Accept” or “Decline”.',
          'Sync all your devices, then choose “Leave this workspace”. The last owner first makes someone else an owner, or removes the others. If you are the only member, leaving closes the workspace, so you are offered its export first.',
        ],
      },
    ],
  },
  {
    slug: 'after-a-restore',
    title: 'After the server was restored',
    summary: 'New passwords, and what an owner confirms',
    passages: [
      {
        title: 'Everyone',
        steps: [
          'Do not sign out: your device holds the work that the backup lacks.',
          'Choose “Sign in again”. You are asked to set a new password with a code from your email.',
          'Keep working while it says “Waiting for an owner”. Once you are confirmed, your device gives back its last seven days.',
          'A visit that the office planned after the backup shows under “Needs attention”. Choose “Save a copy”, and give it to the office.',
          'If you joined after the backup, ask for a new invitation to the same address. Take it up in another browser, then sign in on this device.',
        ],
      },
      {
        title: 'An owner',
        steps: [
          'Choose “Review the restore”. The backup cannot know whose access you ended after it, so members, invitations, unanswered proposals and incident links are paused.',
          'Choose “Confirm” for each that is still right, with the role or the answer that it has now, and end the rest.',
          'Read what else to check, such as work that may have been invoiced already. Then choose “Finish the review”.',
        ],
      },
    ],
  },
];
