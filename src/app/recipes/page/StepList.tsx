import { Column } from '@/components/common/Stack';
import { isHeadingLine } from '@/core/recipes/recipe';

import { CookingHeading, CookingLine } from './CookingLine';

export function StepList({ steps }: { steps: readonly string[] }) {
  const getStepNumber = (index: number) =>
    steps.slice(0, index + 1).filter((line) => !isHeadingLine(line)).length;
  return (
    <Column gap="none">
      {steps.map((line, index) =>
        isHeadingLine(line) ? (
          <CookingHeading key={index} line={line} />
        ) : (
          <CookingLine key={index} text={line} stepNumber={getStepNumber(index)} />
        ),
      )}
    </Column>
  );
}
