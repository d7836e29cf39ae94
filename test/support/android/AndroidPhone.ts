// A model of an Android phone around the app's process: its lifecycle, its foreground service and
// the alarms that outlive it. It follows the libraries' sources and has not been compared with a device.
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, type AppStateStatus } from 'react-native';
import { NotificationSystem, type Post } from './NotificationSystem';

export const SERVICE_NOTIFICATION: Post = {
  id: '92901',
  channelId: 'RN_BACKGROUND_ACTIONS_CHANNEL',
};

const TIME_STEP_MS = 100;
const SERVICE_RESTART_DELAY_MS = 1_000;
/** How long an exact alarm or a completed boot lets an app start a service from the background. */
const START_EXEMPTION_MS = 10_000;

interface Alarm {
  time: number;
  fire(): void;
  isKeptWhenOverdueAtBoot: boolean;
}

/** What the running JavaScript has registered. */
class AppProcess {
  readonly headlessTasks = new Map<string, () => () => Promise<void>>();
  readonly appStateListeners = new Set<(state: AppStateStatus) => void>();
  readonly foregroundHandlers = new Set<(event: object) => void>();
  backgroundHandler: ((event: object) => Promise<void>) | null = null;
  pendingTaskCount = 0;
}

export class AndroidPhone {
  readonly notifications = new NotificationSystem();
  readonly alarms = new Map<string, Alarm>();
  readonly volumeSteps = { alarm: 5, music: 5 };
  process: AppProcess | null = null;
  isServiceStartRefused = false;

  /** `taskName` is that of the latest start, which Android redelivers after the process dies. */
  private service: { taskName: string; taskCount: number } | null = null;
  private exemptionEndTime = 0;

  /** `runEntryPoint` loads the app's JavaScript into a new process. */
  constructor(private readonly runEntryPoint: () => void) {
    AppState.currentState = 'background';
    const channel = { sound: null, isAlarmUsage: false, isEnabled: true, bypassDnd: false };
    this.notifications.channels.set(SERVICE_NOTIFICATION.channelId, channel);
  }

  get isServiceRunning(): boolean {
    return this.service !== null;
  }

  /** JavaScript timers run only while the app is visible or a headless task is pending. */
  async advanceTime(milliseconds: number): Promise<void> {
    await flushPromises();
    for (let elapsed = 0; elapsed < milliseconds; elapsed += TIME_STEP_MS) {
      const areTimersRunning = AppState.currentState === 'active' || this.process?.pendingTaskCount;
      if (areTimersRunning) jest.advanceTimersByTime(TIME_STEP_MS);
      else jest.setSystemTime(Date.now() + TIME_STEP_MS);
      await flushPromises();
      await this.fireDueAlarms();
    }
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    this.getOrStartProcess().appStateListeners.forEach((listener) => listener(state));
    await this.advanceTime(0);
  }

  /** As the system does when it needs memory. It then restarts a running service. */
  killProcess(): void {
    const { service } = this;
    this.stopService();
    this.process = null;
    AppState.currentState = 'background';
    jest.clearAllTimers();
    if (!service) return;
    this.alarms.set('service restart', {
      time: Date.now() + SERVICE_RESTART_DELAY_MS,
      fire: () => this.startService(service.taskName),
      isKeptWhenOverdueAtBoot: false,
    });
  }

  reboot(downtimeMs: number): void {
    this.stopService();
    this.killProcess();
    this.notifications.cancelAll();
    jest.setSystemTime(Date.now() + downtimeMs);
    for (const [id, alarm] of this.alarms) {
      if (alarm.time <= Date.now() && !alarm.isKeptWhenOverdueAtBoot) this.alarms.delete(id);
    }
  }

  /** A refused start reports no error: the service stops itself before it runs its task. */
  startService(taskName: string): void {
    const isAllowed =
      AppState.currentState === 'active' || this.service || Date.now() < this.exemptionEndTime;
    if (!isAllowed || this.isServiceStartRefused) return;

    const service = (this.service ??= { taskName, taskCount: 0 });
    service.taskName = taskName;
    service.taskCount++;
    this.notifications.posts.set(SERVICE_NOTIFICATION.id, SERVICE_NOTIFICATION);
    // React Native finishes a task at once if its name is not registered.
    void this.runHeadlessTask(({ headlessTasks }) => headlessTasks.get(taskName)?.()()).then(() => {
      if (--service.taskCount === 0 && this.service === service) this.stopService();
    });
  }

  stopService(): void {
    this.service = null;
    this.notifications.cancel(SERVICE_NOTIFICATION.id);
  }

  /** notify-kit delivers an event in a headless task unless the app is visible. */
  async sendNotificationEvent(event: object): Promise<void> {
    if (AppState.currentState === 'active') {
      this.process?.foregroundHandlers.forEach((handler) => handler(event));
    } else {
      void this.runHeadlessTask((process) => process.backgroundHandler?.(event));
    }
    await flushPromises();
  }

  private getOrStartProcess(): AppProcess {
    if (this.process) return this.process;
    const process = (this.process = new AppProcess());
    this.runEntryPoint();
    return process;
  }

  private async runHeadlessTask(task: (process: AppProcess) => Promise<void> | undefined) {
    const process = this.getOrStartProcess();
    process.pendingTaskCount++;
    await task(process);
    process.pendingTaskCount--;
  }

  private async fireDueAlarms(): Promise<void> {
    for (const [id, alarm] of [...this.alarms].filter(([, { time }]) => time <= Date.now())) {
      this.alarms.delete(id);
      this.exemptionEndTime = Date.now() + START_EXEMPTION_MS;
      alarm.fire();
      await flushPromises();
    }
  }
}
