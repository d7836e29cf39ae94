import * as v from 'valibot';

export const CHAIN_TYPES = ['emergency', 'regular'] as const;
export type ChainType = (typeof CHAIN_TYPES)[number];

export const BUILT_IN_TARGETS = [
  'assigned_nurse',
  'department_nurses',
  'head_nurse',
  'on_call_doctor',
  'whole_hospital',
] as const;
export const ROLE_TARGET_PREFIX = 'role:';
const chainTargetSchema = v.union([
  v.picklist(BUILT_IN_TARGETS),
  v.custom<`role:${string}`>(
    (value) => typeof value === 'string' && value.startsWith(ROLE_TARGET_PREFIX),
  ),
]);
export type ChainTarget = v.InferOutput<typeof chainTargetSchema>;

export const stepSettingsSchema = v.object({
  afterSeconds: v.number(),
  targets: v.array(chainTargetSchema),
  loud: v.boolean(),
  /** The last step always repeats; null there means DEFAULT_REPEAT_SECONDS. */
  repeatEverySeconds: v.nullable(v.number()),
});
export type StepSettings = v.InferOutput<typeof stepSettingsSchema>;

export const chainStepSchema = v.object({
  ...stepSettingsSchema.entries,
  id: v.string(),
  hospitalId: v.string(),
  callType: v.picklist(CHAIN_TYPES),
  /** Zero-based position in the chain. */
  order: v.number(),
});
export type ChainStep = v.InferOutput<typeof chainStepSchema>;

export const DEFAULT_REPEAT_SECONDS = 60;

export const DEFAULT_CHAINS: Record<ChainType, StepSettings[]> = {
  emergency: [
    {
      afterSeconds: 0,
      targets: ['department_nurses', 'on_call_doctor', 'head_nurse'],
      loud: true,
      repeatEverySeconds: null,
    },
    {
      afterSeconds: 60,
      targets: ['whole_hospital'],
      loud: true,
      repeatEverySeconds: DEFAULT_REPEAT_SECONDS,
    },
  ],
  regular: [
    { afterSeconds: 0, targets: ['department_nurses'], loud: false, repeatEverySeconds: null },
    { afterSeconds: 90, targets: ['department_nurses'], loud: true, repeatEverySeconds: null },
    {
      afterSeconds: 180,
      targets: ['head_nurse', 'on_call_doctor'],
      loud: true,
      repeatEverySeconds: DEFAULT_REPEAT_SECONDS,
    },
  ],
};

export const CHAIN_PRESETS = ['assigned_nurse_first', 'hospital_chain'] as const;
export type ChainPreset = (typeof CHAIN_PRESETS)[number];

/** A department's regular chain for each preset. Null selects the hospital's. */
export const PRESET_CHAINS = {
  assigned_nurse_first: [
    { afterSeconds: 0, targets: ['assigned_nurse'], loud: false, repeatEverySeconds: null },
    { afterSeconds: 90, targets: ['assigned_nurse'], loud: true, repeatEverySeconds: null },
    { afterSeconds: 180, targets: ['department_nurses'], loud: true, repeatEverySeconds: null },
    { afterSeconds: 300, targets: ['head_nurse'], loud: true, repeatEverySeconds: 120 },
  ],
  hospital_chain: null,
} satisfies Record<ChainPreset, StepSettings[] | null>;

export function usesAssignedNurse(steps: StepSettings[]): boolean {
  return steps.some(({ targets }) => targets.includes('assigned_nurse'));
}

export function createChainSteps(
  hospitalId: string,
  callType: ChainType,
  steps: StepSettings[],
): ChainStep[] {
  return steps.map((step, order) => ({
    ...step,
    id: `${callType}_${order}`,
    hospitalId,
    callType,
    order,
  }));
}

export function toRoleTarget(roleId: string): ChainTarget {
  return `${ROLE_TARGET_PREFIX}${roleId}`;
}

/** Returns null for a built-in target. */
export function getTargetRoleId(target: ChainTarget): string | null {
  return target.startsWith(ROLE_TARGET_PREFIX) ? target.slice(ROLE_TARGET_PREFIX.length) : null;
}
