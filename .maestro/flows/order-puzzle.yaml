appId: app.perennial.memories
name: A framed photo reaches checkout and awaits payment
---
- runFlow: ../subflows/launch-app.yaml
- runFlow: ../subflows/open-first-photo.yaml
- tapOn: More options
- tapOn: Order a Puzzle
- assertVisible: Choose a size
- tapOn: 110 pieces.*
- tapOn: Next
- assertVisible: Will print sharply at .*
- tapOn: Next
- assertVisible: .*\$29\.99.*
- tapOn: Continue to checkout
- extendedWaitUntil:
      visible: Shipping address
      timeout: 60000
- openLink: perennial://orders
- assertVisible: .*Awaiting payment.*
