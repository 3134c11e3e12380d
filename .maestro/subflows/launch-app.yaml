appId: app.perennial.memories
---
# Starts the development build with empty app data, on the default scenario of `npm run dev`.
- launchApp:
      clearState: true
- openLink: exp+perennial://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081&disableOnboarding=1
- runFlow:
      when:
          visible: Open in .Perennial.*
      commands:
          - tapOn: Open
- extendedWaitUntil:
      visible: Open menu
      timeout: 120000
