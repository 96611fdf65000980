import type {Guide} from '../../types/guide.types';

/** Checks that every section is present, because a stored guide hides the bundled one. */
export function isGuide(value: unknown): boolean {
  const guide: Partial<Guide> = value ?? {};
  return (
    Number.isInteger(guide.version) &&
    typeof guide.childCountHint?.ko === 'string' &&
    [
      guide.faqEntries,
      guide.glossary,
      guide.processSteps,
      guide.helpLines,
      guide.programs,
      guide.limitSources,
      guide.supplyTypeGuidance,
    ].every(Array.isArray)
  );
}
