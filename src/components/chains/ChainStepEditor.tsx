import { useTranslation } from 'react-i18next';
import { removeStep, setStep } from '../../../domain/chains/chainEditing';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
import { stepSettingsInputSchema, MAX_STEP_SECONDS } from '../../../domain/requests/hospital';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useStaffSession } from '../../hooks/useSession';
import { FormSheet } from '../auth/FormSheet';
import { Button } from '../common/Button';
import { FormChipField } from '../common/FormChipField';
import { FormSwitchRow } from '../common/FormSwitchRow';
import { FormTextField } from '../common/FormTextField';
import { getTargetOptions } from './chainLabels';

const NEW_STEP_DELAY_SECONDS = 60;

function createNextStep(steps: StepSettings[]): StepSettings {
  const lastSeconds = steps.at(-1)?.afterSeconds ?? -NEW_STEP_DELAY_SECONDS;
  const afterSeconds = Math.min(lastSeconds + NEW_STEP_DELAY_SECONDS, MAX_STEP_SECONDS);
  return { afterSeconds, targets: [], loud: true, repeatEverySeconds: null };
}

interface ChainStepEditorProps {
  callType: ChainType;
  steps: StepSettings[];
  /** `steps.length` adds a step. */
  index: number;
  onChange: (steps: StepSettings[]) => void;
  onClose: () => void;
}

export function ChainStepEditor({
  callType,
  steps,
  index,
  onChange,
  onClose,
}: ChainStepEditorProps) {
  const { t } = useTranslation();
  const { roles } = useStaffSession();
  const step = steps[index];
  const otherSteps = removeStep(steps, index);
  const isFirst = index === 0;

  function applyChain(newSteps: StepSettings[]) {
    onChange(newSteps);
    onClose();
  }

  const form = useRequestForm({
    schema: stepSettingsInputSchema.refine(
      ({ afterSeconds }) => otherSteps.every((other) => other.afterSeconds !== afterSeconds),
      { path: ['afterSeconds'], error: 'stepTimeTaken' },
    ),
    defaultValues: step ?? createNextStep(steps),
    onSubmit: (values) => applyChain(setStep(steps, index, values)),
  });

  return (
    <FormSheet
      title={step ? t('chains.step', { number: index + 1 }) : t('chains.addStep')}
      onClose={onClose}
      form={form}
      submitLabel={t('common.done')}
    >
      <FormTextField
        numeric
        control={form.control}
        name="afterSeconds"
        label={t('chains.afterSeconds')}
        hint={isFirst ? t('chains.firstStepHint') : undefined}
        editable={!isFirst}
        onSubmitEditing={form.submit}
      />
      <FormChipField
        multiple
        control={form.control}
        name="targets"
        label={t('chains.targets')}
        options={getTargetOptions(t, roles, callType, step?.targets ?? [])}
      />
      <FormSwitchRow
        control={form.control}
        name="loud"
        title={t('chains.loud')}
        subtitle={t('chains.loudHint')}
      />
      <FormTextField
        numeric
        nullable
        control={form.control}
        name="repeatEverySeconds"
        label={t('chains.repeat')}
        hint={t('chains.repeatHint')}
        onSubmitEditing={form.submit}
      />
      {step && !isFirst && (
        <Button
          variant="emergencyTint"
          label={t('chains.removeStep')}
          onPress={() => applyChain(otherSteps)}
        />
      )}
    </FormSheet>
  );
}
