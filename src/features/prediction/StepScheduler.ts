/**
 * React Native runs timers once per frame, so shorter steps lengthen the whole task. This is the
 * duration of React's own time slice, and leaves most of a frame free.
 */
const STEP_DURATION_MS = 5

/** Long work, written as a generator that yields wherever it may be suspended. */
export type Steps<Result = void> = Generator<void, Result, void>

interface Task {
  steps: Steps
  resolve: (result?: Promise<void>) => void
  reject: (error: unknown) => void
}

/** Runs tasks round robin, and returns to the event loop every `STEP_DURATION_MS`. */
export class StepScheduler {
  private readonly tasks = new Map<string, Task>()
  private timer: ReturnType<typeof setTimeout> | undefined
  private isDisposed = false

  /** Replaces any unfinished task with the same `name`, whose promise then follows this one. */
  runTask(name: string, steps: Steps): Promise<void> {
    if (this.isDisposed) {
      return Promise.resolve()
    }
    const replacedTask = this.tasks.get(name)
    const completion = new Promise<void>((resolve, reject) => {
      this.tasks.set(name, { steps, resolve, reject })
    })
    replacedTask?.resolve(completion)
    this.scheduleStep()
    return completion
  }

  dispose(): void {
    this.isDisposed = true
    clearTimeout(this.timer)
    this.tasks.forEach((task) => task.resolve())
    this.tasks.clear()
  }

  private scheduleStep(): void {
    if (this.tasks.size > 0) {
      this.timer ??= setTimeout(() => this.runStep(), 0)
    }
  }

  private runStep(): void {
    this.timer = undefined
    const startTime = Date.now()
    // The absolute value also ends the step when the clock is set back.
    while (
      this.tasks.size > 0 &&
      Math.abs(Date.now() - startTime) < STEP_DURATION_MS
    ) {
      this.tasks.forEach((task, name) => this.advanceTask(task, name))
    }
    this.scheduleStep()
  }

  private advanceTask(task: Task, name: string): void {
    try {
      if (!task.steps.next().done) {
        return
      }
      task.resolve()
    } catch (error) {
      task.reject(error)
    }
    this.tasks.delete(name)
  }
}
