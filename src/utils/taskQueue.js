const lastTasks = new WeakMap();

/** Runs `task` once every earlier task for the object `resource` has settled, and settles as `task` does. */
export function enqueueTask(resource, task) {
  const result = (lastTasks.get(resource) ?? Promise.resolve()).then(task, task);
  lastTasks.set(resource, result);
  return result;
}
