import type { ProposalAnswer, ProposalLine } from '@emw/core/records/proposals';
import type { Dependencies } from '../dependencies';
import { hashToken } from '../services/accounts/tokens';
import type { EmailMessage } from '../base/email';
import { createLink, openLink } from '../services/incidents/links';
import { confirmReport, findReport, holdReport } from '../services/incidents/reports';
import * as answering from '../services/proposals/answering';
import { sendProposal } from '../services/proposals/sending';
import type { DemoFirm } from './office';
import type { DemoRegister, DemoSite } from './register';

const tokenIn = (text: string): string => /\/c\/\w+\/(\S+)/.exec(text)?.[1] ?? '';

/** A customer contact, who reads their mail and uses the customer pages' services. */
class Contact {
  private lastEmail = '';
  private readonly dependencies: Dependencies;

  constructor(
    private readonly firm: DemoFirm,
    private readonly site: DemoSite,
    private readonly email: string,
  ) {
    const send = async ({ text }: EmailMessage): Promise<void> => void (this.lastEmail = text);
    this.dependencies = { ...firm.dependencies, email: { send } };
  }

  private get code(): string {
    return /\d{6}/.exec(this.lastEmail)?.[0] ?? '';
  }

  /** Gives the id of the request that the report becomes. */
  async report(text: string): Promise<string> {
    const { dependencies, firm, site } = this;
    const place = { siteId: site.id, equipmentId: site.unitIds[0] ?? null };
    const { url } = await createLink(dependencies, firm.people.office, {
      ...place,
      expiresAt: firm.at(80, 17),
    });
    const link = await openLink(dependencies, hashToken(tokenIn(url)));
    const form = { text, contactName: site.contactName, contactEmail: this.email };
    const id = await holdReport(dependencies, link, form, []);
    await confirmReport(dependencies, link, await findReport(dependencies, link, id), this.code);
    return (await findReport(dependencies, link, id)).requestId ?? '';
  }

  async receiveProposal(requestId: string, lines: ProposalLine[]): Promise<void> {
    const values = { requestId, lines, currency: 'EUR', customerEmail: this.email };
    const id = await this.firm.add('proposal', values);
    await sendProposal(this.dependencies, this.firm.people.office, id);
  }

  async answer(answer: ProposalAnswer): Promise<void> {
    const { dependencies } = this;
    const token = tokenIn(this.lastEmail);
    const gate = await answering.openProposal(dependencies, token);
    await answering.sendProposalCode(dependencies, gate);
    const pass = await answering.verifyCustomer(dependencies, gate, this.code);
    const opened = await answering.openProposal(dependencies, token, pass);
    await answering.answerProposal(dependencies, opened, answer);
  }
}

const labour = (qty: string): ProposalLine => ({
  text: 'Labour, per hour',
  qty,
  unitPrice: '68.00',
});

/** Two reported incidents: one with an accepted proposal, and one whose proposal is unanswered. */
export async function seedCustomerWork(firm: DemoFirm, { sites }: DemoRegister): Promise<void> {
  const manager = new Contact(firm, sites.careHome, 'kitchen@carehome.example');
  firm.travelTo(firm.at(-4, 10));
  await manager.receiveProposal(
    await manager.report('The door seal is torn\nIt no longer closes tightly at the bottom.'),
    [{ text: 'Door gasket', qty: '1', unitPrice: '84.50' }, labour('1')],
  );
  firm.travelTo(firm.at(-3, 9));
  await manager.answer('accepted');

  const grocer = new Contact(firm, sites.market, 'shop@market.example');
  firm.travelTo(firm.at(-1, 16));
  await grocer.receiveProposal(
    await grocer.report('The compressor keeps cutting out\nIt clicks every few minutes.'),
    [
      { text: 'Compressor, supplied and fitted', qty: '1', unitPrice: '1140.00' },
      { text: 'Refrigerant, per kg', qty: '2.4', unitPrice: '46.25' },
      labour('3.5'),
    ],
  );
  firm.travelTo(null);
}
