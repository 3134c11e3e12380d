appId: app.perennial.memories
name: A hidden memory can be restored in Settings
---
- runFlow: ../subflows/launch-app.yaml
- runFlow: ../subflows/open-first-photo.yaml
- tapOn: More options
- tapOn: Hide this memory
- assertVisible: Memory hidden
- tapOn: Close
- runFlow:
      file: ../subflows/open-drawer-screen.yaml
      env:
          SCREEN: Settings
- tapOn: Hidden memories, 1
- tapOn: "Restore: .*"
- assertVisible: Nothing is hidden
