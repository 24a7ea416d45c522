import { Platform } from 'react-native';

/** An error as Expo's modules wrap one. */
export function nativeError(cause) {
  return new Error(
    Platform.OS === 'ios'
      ? `FunctionCallException: Calling the 'call' function has failed (at ExpoModulesCore/AsyncFunctionDefinition.swift:123)\n→ Caused by: UnexpectedException: ${cause} (at Module/File.swift:7)`
      : `Call to function 'Module.call' has been rejected.\n→ Caused by: java.io.IOException: ${cause}`,
  );
}
