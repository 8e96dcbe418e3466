import { CheckContext, NotObservedError, type Rule } from './checkContext';
import { admissionRules, refusalRules } from './connectionRules';
import type { CompanionTarget } from './probe';
import { sessionRules } from './sessionRules';
import { videoRules } from './videoRules';

const RULES = [...admissionRules, ...videoRules, ...sessionRules, ...refusalRules];

export interface RuleResult extends Pick<Rule, 'id' | 'description'> {
  status: 'pass' | 'fail' | 'skip';
  /** Why the rule failed or was skipped. */
  detail?: string;
}

interface CheckListener {
  /** The code must now be approved on the Mac. */
  onPairingCode(pairingCode: string): void;
  onResult(result: RuleResult): void;
}

/** Checks each rule of docs/protocol.md that a tablet can observe. Resolves to true if none fails. */
export async function checkCompanion(
  target: CompanionTarget,
  listener: CheckListener,
): Promise<boolean> {
  const context = new CheckContext(target, listener.onPairingCode);
  let failedPrerequisiteId: string | null = null;
  let isConformant = true;

  for (const rule of RULES) {
    const { id, description } = rule;
    const outcome: RuleOutcome = failedPrerequisiteId
      ? { status: 'skip', detail: `${failedPrerequisiteId} failed` }
      : await checkRule(rule, context);
    listener.onResult({ id, description, ...outcome });
    if (outcome.status !== 'fail') continue;
    isConformant = false;
    if (rule.isPrerequisite) failedPrerequisiteId = id;
  }
  return isConformant;
}

type RuleOutcome = Pick<RuleResult, 'status' | 'detail'>;

async function checkRule(rule: Rule, context: CheckContext): Promise<RuleOutcome> {
  try {
    await rule.check(context);
    return { status: 'pass' };
  } catch (error) {
    const { message } = error as Error;
    return { status: error instanceof NotObservedError ? 'skip' : 'fail', detail: message };
  } finally {
    await context.closeProbes();
  }
}
