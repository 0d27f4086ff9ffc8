/** What people understand from the words on a control or a screen. */
export const SAYS = {
  save: /^(Save\b|Add another|Create job|Send email|Generate PDF|Try again|Cancel visit$|Keep (?!editing|correcting|signing|only))/,
  keep: /^(Keep|Save)\b/,
  erase: /^(Not measured|Clear answer|Service it after all|Reinstate visit)$/,
  leave:
    /^(Back|Close|Cancel|Later|Done|Dismiss|Sync now|Got it|Do not send|Stay|Keep (editing|correcting|signing))$/,
  add: /^(Add|New|Plan|Start another|Edit)\b/,
  finish: /^(Complete|Preview report|Go to signature|Correct|Start correction|Email again|Sign\b)/,
  review: /to review|two places|Choose what stands|conflict|Changed while/,
  step: /^(Next step|Previous step|Go on to)|All steps$| of \d+ done$|^(The job|Wrap up) /,
  workTime: /Work (started|ended)/,
  history: /^(Note )?history/i,
  newRecord: /^(New|Add|Plan)\b/,
};

/** These end a person's day, leave the app, or need a camera or a printer. */
const OUT_OF_BOUNDS =
  /^(Sign out|Clear local|Save a copy|Print|Share|Search|Scan|Open camera|Add document|Add photo:|Add plan)|PDF$(?<!Generate PDF)|\blink\b/i;

const PLACES = /^\/(day|visits|jobs|sync|conflicts|requests|parts|customers|sites|equipment)\b/;

export const isInBounds = ({ name, href }: { name: string; href: string | null }) =>
  !OUT_OF_BOUNDS.test(name) && (href === null || PLACES.test(href));
