// Jest raises the limit from 10 to 100 frames. React captures a stack trace for each element and the
// Firestore SDK for each request, which then takes a sixth of a test's time.
Error.stackTraceLimit = 10;
