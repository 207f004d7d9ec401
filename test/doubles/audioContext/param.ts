const valueOn = (events, time) => {
  const next = events.findIndex(({ at }) => at > time);
  const last = events.at(next < 0 ? -1 : next - 1);
  if (!events[next]?.isRamp) return last.value;
  return (
    last.value +
    ((events[next].value - last.value) * (time - last.at)) / (events[next].at - last.at)
  );
};

/** An AudioParam that keeps its whole history, so that any stretch of it can be rendered later. */
export class SimulatedParam {
  constructor(context, initial) {
    this.context = context;
    this.events = [{ at: -1, value: initial }];
  }

  set value(value) {
    this.setValueAtTime(value, 0);
  }

  get value() {
    return valueOn(this.events, this.context.currentTime);
  }

  get queued() {
    return (
      this.events.length - 1 - this.events.findLastIndex(({ at }) => at < this.context.currentTime)
    );
  }

  setValueAtTime(value, at) {
    this.queue({ value, at });
  }

  linearRampToValueAtTime(value, at) {
    this.queue({ value, at, isRamp: true });
  }

  /** As in the standard, cancelling a ramp that has begun jumps back to where it began. */
  cancelScheduledValues(from) {
    const now = this.context.currentTime;
    const soFar = { at: now, value: this.value, isRamp: true };
    const running = this.events.find(({ at }) => at >= now);
    this.events = this.events.filter(({ at }) => at < Math.max(from, now));
    if (running?.isRamp && !this.events.includes(running)) {
      this.events.push(soFar, { at: now, value: this.events.at(-1).value });
    }
  }

  queue(event) {
    if (this.queued >= this.context.maxQueuedEvents) return void (this.context.droppedEvents += 1);
    const at = Math.max(event.at, this.context.currentTime);
    this.events.splice(this.events.findLastIndex((other) => other.at <= at) + 1, 0, {
      ...event,
      at,
    });
  }

  replayOn(param, from) {
    param.setValueAtTime(valueOn(this.events, from), 0);
    for (const { at, value, isRamp } of this.events.filter((event) => event.at > from)) {
      param[isRamp ? 'linearRampToValueAtTime' : 'setValueAtTime'](value, at - from);
    }
  }
}
