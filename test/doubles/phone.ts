import { EventEmitter } from 'node:events';

/** What the doubles of the iOS and Android audio systems have in common. */
export abstract class Phone {
  /** What the lock screen shows, or null. */
  card = null;
  controls = new Set();
  holdsAudio = false;
  isInCall = false;
  /** How many turns the next native call takes to land. A quick one overtakes a slow one. */
  nextLatency = () => 1;
  protected events = new EventEmitter();

  protected listen = (name, listener) => {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  };

  notificationManager = {
    show: (info) => this.native(() => this.showCard(info)),
    // The library sends this as a show(), so it brings a hidden card back.
    enableControl: (control, isEnabled) =>
      this.native(() => {
        this.showCard({});
        this.setControl(control, isEnabled);
      }),
    hide: () => this.native(() => this.hideCard()),
    addEventListener: this.listen,
  };

  /** A command from the lock screen, a headset or a car. */
  press(control) {
    if (this.controls.has(control)) this.deliver(control);
  }

  /** A command that was already on its way, whatever the controls are now. */
  deliver(control) {
    this.events.emit(`playbackNotification${control[0].toUpperCase()}${control.slice(1)}`, {});
  }

  protected setControl(control, isEnabled) {
    if (isEnabled) this.controls.add(control);
    else this.controls.delete(control);
  }

  protected async native(work) {
    for (let turns = this.nextLatency(); turns > 0; turns--) await null;
    return work();
  }

  protected abstract showCard(info): void;
  protected abstract hideCard(): void;
}
