/** Holds background tasks until the dev panel or a test calls `runTasks`. */
export function createBackgroundTasks() {
  const tasks = new Map();
  async function registerTask(name, runTask) {
    tasks.set(name, runTask);
  }
  return {
    registerPeriodicTask: registerTask,
    registerPushTask: registerTask,
    runTasks: () => Promise.all([...tasks.values()].map((runTask) => runTask())),
  };
}
