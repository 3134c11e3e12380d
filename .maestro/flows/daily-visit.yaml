appId: app.perennial.memories
name: Viewing a memory starts a streak and the last year blooms
---
- runFlow: ../subflows/launch-app.yaml
- assertVisible: Streak, 0 days
- runFlow: ../subflows/open-first-photo.yaml
- swipe:
      direction: LEFT
- tapOn: Close
- assertVisible: Streak, 1 day
- scrollUntilVisible:
      element: That’s today, in full bloom
      timeout: 60000
- tapOn: Streak, 1 day
- assertVisible: "Current streak: 1 day"
- assertVisible: .*, saw every year
