/** Names each test that failed and then passed, with why it failed. `.ci/run` repeats these lines in its summary. */
export class SecondTries {
  onTestRunEnd(modules) {
    const retried = modules
      .flatMap((module) => [...module.children.allTests('passed')])
      .filter((test) => test.diagnostic().retryCount > 0);
    for (const test of retried) {
      console.log(`Passed only at a second try: ${test.module.relativeModuleId} > ${test.fullName}`);
      for (const { stack, message } of test.result().errors ?? []) console.log(stack ?? message);
    }
    if (retried.length === 0) console.log('No test passed only at a second try.');
  }
}
