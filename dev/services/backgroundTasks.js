/** Holds periodic tasks until the dev panel or a test calls `runTasks`. */
export function createBackgroundTasks() {
  const tasks = new Map();
  return {
    async registerPeriodicTask(name, runTask) {
      tasks.set(name, runTask);
    },
    runTasks: () => Promise.all([...tasks.values()].map((runTask) => runTask())),
  };
}
