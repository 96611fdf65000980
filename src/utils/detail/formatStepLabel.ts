import {t} from 'i18next';
import type {detail} from '../../i18n/ko/detail';

type StepKey = keyof typeof detail.schedule.steps;

// The sources' labels, without spaces. A step's kind would lose distinctions such as online or on site.
const STEP_KEY_BY_LABEL = new Map<string, StepKey>([
  ['모집공고', 'posted'],
  ['신청접수', 'application'],
  ['온라인접수기간', 'onlineApplication'],
  ['현장접수기간', 'onSiteApplication'],
  ['접수처운영기간', 'applicationOffice'],
  ['서류제출대상자발표', 'shortlist'],
  ['서류제출대상자발표일', 'shortlist'],
  ['서류제출', 'documents'],
  ['서류제출기간', 'documents'],
  ['당첨자서류제출', 'winnerDocuments'],
  ['당첨자발표', 'result'],
  ['당첨자발표일', 'result'],
  ['계약', 'contract'],
  ['계약체결', 'contract'],
  ['입주', 'moveIn'],
]);

/** Replaces a known label and keeps its qualifier, such as " (1순위)". Other labels are unchanged. */
export function formatStepLabel(sourceLabel: string): string {
  const [name] = sourceLabel.split(' (');
  const stepKey = STEP_KEY_BY_LABEL.get(name.replaceAll(' ', ''));
  return stepKey
    ? t(`detail.schedule.steps.${stepKey}`) + sourceLabel.slice(name.length)
    : sourceLabel;
}
