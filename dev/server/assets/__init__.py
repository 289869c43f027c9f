"""The objects, relations and addresses of the demo projects, laid along the town's streets."""
