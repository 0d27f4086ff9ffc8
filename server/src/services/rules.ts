import type { RecordType } from '@emw/core/records/registry';
import { planRule } from './maintenance/rules';
import { proposalRule } from './proposals/rules';
import { equipmentRule, photoRule } from './register/rules';
import { reportRule, signatureRule } from './reports/rules';
import { partRule, requestRule } from './requests/rules';
import { entryRule, visitRule } from './visits/rules';
import type { RecordRule } from '../base/write/recordWrite';

export const RULES: { [T in RecordType]?: RecordRule<T> } = {
  equipment: equipmentRule,
  maintenancePlan: planRule,
  request: requestRule,
  visit: visitRule,
  part: partRule,
  proposal: proposalRule,
  entry: entryRule,
  photo: photoRule,
  report: reportRule,
  signature: signatureRule,
};
