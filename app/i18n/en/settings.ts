export const settings = {
  language: 'Language',
  units: 'Units',
  metric: 'Metric',
  imperial: 'Imperial',
  app: 'App',
  reader: {
    title: 'Photo reader',
    onDevice: 'On this phone',
    onServer: 'Your own server',
    intro:
      'Cornerpost reads photos on this phone, with no signal. If you run your own AI vision server, you can use that instead.',
    useServer: 'Use my own server',
    server: 'OpenAI-compatible server',
    url: 'Address',
    model: 'Model',
    apiKey: 'Key (if the server needs one)',
    apiKeyNote: 'The key is kept in the phone’s keychain.',
    urlInvalid: 'Enter the full address, starting with http:// or https://.',
    urlInsecure:
      'Use https:// for a server on the internet. Plain http:// works only on your own network.',
    modelMissing: 'Enter the model’s name.',
    disclosure: 'Your photos will be sent to {{url}}.',
    disclosureWithoutUrl: 'Your photos will be sent to the address below.',
    test: 'Test',
    testPassed: 'The server read the test picture correctly.',
    testMisread:
      'The server answered, but misread the test picture. Check that the model can see images.',
  },
  unsaved: {
    title: 'Leave without saving?',
    message: 'Your changes on this screen have not been saved.',
    discard: 'Leave',
  },
  about: {
    title: 'About',
    summary: 'Version, privacy and licences',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    privacyPromise:
      'Your photos and coordinates stay on this phone, or in your own cloud: the phone’s backup, and a folder of yours if you turn on sync. There is no account, there are no ads, and nothing is sold.',
    privacyRequests:
      'The imagery provider sees which map areas you load. A route server gets the two ends of a route, and a reading server gets your photos, only after you agree.',
    licences: 'Licences',
  },
};
