appId: app.perennial.memories
name: Deleting local data resets the streak
---
- runFlow: ../subflows/launch-app.yaml
- runFlow: ../subflows/open-first-photo.yaml
- tapOn: Close
- assertVisible: Streak, 1 day
- runFlow:
      file: ../subflows/open-drawer-screen.yaml
      env:
          SCREEN: Settings
- scrollUntilVisible:
      element: Delete local data
- tapOn: Delete local data
- tapOn: Delete
- runFlow:
      file: ../subflows/open-drawer-screen.yaml
      env:
          SCREEN: Streak
- assertVisible: "Longest streak: 0 days"
