import type { Task, TaskList } from 'graphile-worker';
import type { JobHandler } from './job';

function createTask(handler: JobHandler): Task {
  return (payload, { job }) => handler.run(payload, { isLastAttempt: job.attempts >= job.max_attempts });
}

export function createTaskList(handlers: JobHandler[]): TaskList {
  return Object.fromEntries(handlers.map((handler) => [handler.job.name, createTask(handler)]));
}
