/** A Jest reporter that prints the first failure and exits. Jest's own `--bail` finishes the current file first. */
export default class FirstFailureReporter {
  onTestCaseResult(testFile, {status, fullName, failureMessages}) {
    if (status === 'failed') {
      console.log([fullName, ...failureMessages].join('\n'));
      process.exit(1);
    }
  }

  onTestFileResult(testFile, {testExecError, failureMessage}) {
    if (testExecError) {
      console.log(failureMessage);
      process.exit(1);
    }
  }
}
