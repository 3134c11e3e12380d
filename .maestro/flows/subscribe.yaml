appId: app.perennial.memories
name: Subscribing earns the first petal of the garden
---
- runFlow: ../subflows/launch-app.yaml
- runFlow:
      file: ../subflows/open-drawer-screen.yaml
      env:
          SCREEN: Garden
- tapOn: Get Perennial Plus
- tapOn: Subscribe for .* a month
- tapOn: Done
- assertVisible: 1 petal
- assertVisible: Today’s petal is in
