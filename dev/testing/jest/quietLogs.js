// Expected refusals and retries are logged at the info level.
console.info = () => {};
