/** When there should be sound, worked out from the events alone and sharing no code with the app. */
export class Expectation {
  isRunning = false;
  isPlaying = false;
  isUnlocked = false;
  isInCall = false;
  hasControls = false;
  isStarterMixDeleted = false;
  untappedNotifications = [];
  tappedNotifications = [];
  distrustUntil = -Infinity;
  timerEnd = Infinity;
  /** A tap whose sound is still loading: `{ until, isPlayable }`. */
  waiting = null;
  /** How loads behave during this step: quick, slow or failing. */
  load = 'quick';

  constructor(clock) {
    this.now = clock.now;
  }

  /** A valid tap. `isPlayable` is asked again when a slow load finishes. */
  tap(isPlayable = () => true) {
    this.waiting = null;
    if (!isPlayable() || this.isInCall || this.load === 'failing') return;
    this.waiting = { until: this.now() + 10_000, isPlayable };
    if (this.load === 'quick') this.finishLoad();
  }

  finishLoad() {
    const { waiting } = this;
    this.waiting = null;
    if (!waiting || this.now() >= waiting.until) return;
    if (waiting.isPlayable()) this.isPlaying = this.hasControls = true;
    else this.withdraw();
  }

  pause() {
    Object.assign(this, { isPlaying: false, waiting: null, timerEnd: Infinity });
  }

  /** A pause that also takes the lock screen's controls away. */
  withdraw() {
    this.pause();
    this.hasControls = false;
  }

  distrustRemote() {
    this.distrustUntil = this.now() + 5000;
  }

  get trustsRemote() {
    return this.hasControls && !this.isInCall && this.now() > this.distrustUntil;
  }
}
